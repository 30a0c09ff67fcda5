import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { Linking } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import type { Picture } from '../../services/pictures';
import { askToConfirm, inform } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';

const GROW = { flexGrow: 1 };

/** `picture` is absent until the card has been drawn. */
export function SendButtons({ picture }: { picture?: () => Picture }) {
  const { t } = useLocale();
  const { pictures } = useServices();
  const { savesTo, share } = pictures;

  const report = () =>
    inform({ title: t('cards.failed.title'), message: t('cards.failed.message'), tone: 'danger' });

  async function save() {
    if (await pictures.save(picture!())) return showToast(t(`cards.saved.${savesTo}`));
    const wantsSettings = await askToConfirm({
      title: t('cards.refused.title'),
      message: t('cards.refused.message'),
      action: t('cards.refused.action'),
    });
    if (wantsSettings) await Linking.openSettings();
  }

  return (
    <Row wrap gap="sm">
      <Button
        kind={share ? 'soft' : 'primary'}
        icon={Download}
        title={t(`cards.save.${savesTo}`)}
        disabled={!picture}
        onPress={() => save().catch(report)}
        style={GROW}
      />
      {share && (
        <Button
          icon={Share2}
          title={t('common.share')}
          disabled={!picture}
          onPress={() => share(picture!()).catch(report)}
          style={GROW}
        />
      )}
    </Row>
  );
}
