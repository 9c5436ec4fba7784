import { useEffect } from 'react';
import Page from '../components/common/Page.js';
import MissingSong from '../components/reading/MissingSong.js';
import MusicStand from '../components/reading/MusicStand.js';
import StageMode from '../components/reading/StageMode.js';
import { useSetList } from '../components/reading/useSetList.js';
import { useOpenSong } from '../stores/useOpenSong.js';

export default function ChartScreen({ route, navigation }) {
  const { songId, playlistId, stage } = route.params;
  const open = useOpenSong(songId, playlistId);
  const setList = useSetList(playlistId, songId);
  const isOnStage = Boolean(stage);
  const setOnStage = (isOn) => navigation.setParams({ stage: isOn ? 'true' : undefined });

  const title = open?.song.title;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Page wide openBottom={Boolean(open) && !isOnStage}>
      {isOnStage && <StageMode />}
      {open ? (
        <MusicStand
          open={open}
          setList={setList}
          isOnStage={isOnStage}
          onStageChange={setOnStage}
        />
      ) : (
        <MissingSong songId={songId} setList={setList} />
      )}
    </Page>
  );
}
