import { pageMark } from '../../services/pageMarks';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column, Row } from '../atoms/Flex';
import { BackButton } from './BackButton';

export type HeaderProps = {
  title: string;
  caption?: string;
  actions?: React.ReactNode;
  /** A tab's first screen has a large title that scrolls away, and no Back button. */
  isTabRoot?: boolean;
  /** The gold second half of a tab's title. */
  accent?: string;
  onBack?: () => void;
};

export function ScreenHeader({ title, caption, actions, isTabRoot, accent, onBack }: HeaderProps) {
  const { isCramped } = useTheme();
  const variant = isTabRoot ? 'title' : isCramped ? 'cellFigure' : 'section';
  return (
    <Row style={{ paddingVertical: isTabRoot ? 0 : SPACE.sm }}>
      {!isTabRoot && <BackButton onPress={onBack} />}
      <Column grow>
        <AppText
          variant={variant}
          ink="heading"
          role="heading"
          {...(isTabRoot && pageMark('tabTitle'))}
        >
          {title}
          {!!accent && <AppText variant={variant} ink="accent">{` ${accent}`}</AppText>}
        </AppText>
        {!!caption && (isTabRoot || !isCramped) && (
          <AppText variant="small" ink="muted">
            {caption}
          </AppText>
        )}
      </Column>
      {!!actions && <Row gap="none">{actions}</Row>}
    </Row>
  );
}
