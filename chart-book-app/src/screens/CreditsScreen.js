import { useTranslation } from 'react-i18next';
import { SAMPLE_NOTICE } from '../../assets/bank/notice.js';
import BackHeader from '../components/common/BackHeader.js';
import Group from '../components/common/Group.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';

const SECTIONS = ['sounds', 'fonts', 'shapes', 'icons', 'aac'];
const SOFT_LINE_BREAK = /([^\n])\n(?!\n)/g;

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <BackHeader title={t('settings.credits.label')} subtitle={t('settings.credits.detail')} />
      <PageScroll tabIndex={0}>
        {SECTIONS.map((section) => (
          <Group
            key={section}
            title={t(`settings.credits.parts.${section}.title`)}
            note={t(`settings.credits.parts.${section}.text`)}
          />
        ))}
        <Group
          title={t('settings.credits.notice')}
          note={SAMPLE_NOTICE.replace(SOFT_LINE_BREAK, '$1 ')}
        />
      </PageScroll>
    </Page>
  );
}
