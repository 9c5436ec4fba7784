import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useTakes } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Dialog from '../common/Dialog.js';

/** Says why the band is playing with nothing being recorded. */
export default function ObstacleDialog({ obstacle }) {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const dismiss = useTakes((state) => state.dismissObstacle);
  const [showsTheWay, setShowsTheWay] = useState(false);

  async function handleOpenSettings() {
    if (await microphone.openSettings()) dismiss();
    else setShowsTheWay(true);
  }

  const openSettings = { label: t('takes.obstacle.openSettings'), onPress: handleOpenSettings };
  return (
    <Dialog
      title={t(`takes.obstacle.${obstacle}.title`)}
      message={t(`takes.obstacle.${obstacle}.message`)}
      actions={obstacle === 'denied' && !showsTheWay ? [openSettings] : []}
      closeLabel={t('takes.obstacle.keepPlaying')}
      onClose={dismiss}
    >
      {showsTheWay && <Banner message={t('takes.obstacle.inBrowser')} />}
    </Dialog>
  );
}
