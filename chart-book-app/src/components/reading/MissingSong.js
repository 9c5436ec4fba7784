import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useSongs } from '../../stores/hooks.js';
import BackHeader from '../common/BackHeader.js';
import Button from '../common/Button.js';
import EmptyState from '../common/EmptyState.js';
import SetListBar from './SetListBar.js';
import { usePageTurns } from './usePageTurns.js';

/** In place of a song that is gone or cannot be read. A set can go on past it. */
export default function MissingSong({ songId, setList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = useSongs((state) => (state.entries.get(songId)?.record ? 'unreadable' : 'gone'));
  usePageTurns((direction) => setList?.step(direction));
  return (
    <>
      <BackHeader title={t('chart.chart')} />
      <EmptyState
        icon={FileX}
        title={t(`chart.${reason}.title`)}
        message={t(`chart.${reason}.message`)}
      >
        <Button
          label={t('chart.toLibrary')}
          onPress={() => navigation.popTo('Home', { screen: 'Library' })}
        />
      </EmptyState>
      {setList && <SetListBar setList={setList} />}
    </>
  );
}
