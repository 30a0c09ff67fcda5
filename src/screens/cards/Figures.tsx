import { memo, useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { CARD_WIDTH, type Drawing } from '../../features/cards';

type Props = Pick<Drawing, 'figures' | 'height'>;

/** A drawing's paths, filling their parent. */
export const Figures = memo(function Figures({ figures, height }: Props) {
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH} ${height}`}>
      <Defs>
        {figures.map(
          ({ paint }, at) =>
            typeof paint !== 'string' && (
              <RadialGradient
                key={at}
                id={id + at}
                cx={paint.x}
                cy={paint.y}
                fx={paint.x}
                fy={paint.y}
                r={paint.radius}
                gradientUnits="userSpaceOnUse"
              >
                <Stop offset={paint.solid} stopColor={paint.color} />
                <Stop offset={1} stopColor={paint.color} stopOpacity={0} />
              </RadialGradient>
            ),
        )}
      </Defs>
      {figures.map(({ paint, line, ...path }, at) => {
        const ink = typeof paint === 'string' ? paint : `url(#${id}${at})`;
        return line ? (
          <Path
            key={at}
            {...path}
            fill="none"
            stroke={ink}
            strokeWidth={line}
            strokeLinejoin="round"
          />
        ) : (
          <Path key={at} {...path} fill={ink} />
        );
      })}
    </Svg>
  );
});
