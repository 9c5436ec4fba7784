import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../common/Row.js';
import LegalSheet from './LegalSheet.js';

const PAGE_ICONS = { privacy: LockKeyhole, terms: ScrollText, 'delete-account': UserRoundX };

export default function LegalRows() {
  const { t } = useTranslation();
  const [openPage, setOpenPage] = useState(null);
  return (
    <>
      {Object.entries(PAGE_ICONS).map(([page, icon]) => (
        <Row
          leadsOn
          key={page}
          icon={icon}
          label={t(`backup.legal.${page}.title`)}
          onPress={() => setOpenPage(page)}
        />
      ))}
      {openPage && <LegalSheet page={openPage} onClose={() => setOpenPage(null)} />}
    </>
  );
}
