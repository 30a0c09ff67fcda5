import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Flex';
import type { DivineName } from '../../features/texts';
import { useLocale } from '../../hooks/useLocale';

export function NameFace({ name }: { name: DivineName }) {
  const { format, language } = useLocale();
  return (
    <Column gap="xs">
      <AppText variant="caption" ink="accent" align="center">
        {format.digits(name.number)}
      </AppText>
      <AppText variant="scriptureTitle" language="ar" ink="heading" align="center">
        {name.arabic}
      </AppText>
      {language === 'en' && (
        <AppText variant="strong" ink="accent" align="center">
          {name.transliteration}
        </AppText>
      )}
      <AppText variant="small" ink="muted" align="center">
        {name.meaning[language]}
      </AppText>
    </Column>
  );
}
