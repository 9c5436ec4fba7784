import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { writeForumSong } from '../../music/formats/forumLinkWriter.js';
import { joinRecords, writeRecord } from '../../music/formats/record.js';
import { writeShedbookLink } from '../../music/formats/shedbookLink.js';
import { useNotices, useServices } from '../../stores/hooks.js';
import { mapInSlices } from '../../utils/mapInSlices.js';
import ProgressBar from '../common/ProgressBar.js';
import Rows from '../common/Rows.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';
import { useExportJob } from '../exporting/useExportJob.js';
import { createSharedSong } from './createSharedSong.js';
import ForumLinkDialog from './ForumLinkDialog.js';
import { useCopyLink } from './useCopyLink.js';

function writeItemRecord(item) {
  const { song, chosenKey } = createSharedSong(item);
  return writeRecord(song, { chosenKey });
}

const writeItemForumSong = (item) => writeForumSong(createSharedSong(item));

/** Sends charts in a form that can be imported. Each of `items` is `{song, settings, soundingKey}`. */
export default function SendActions({ title, items, isPlaylist }) {
  const { t } = useTranslation();
  const { files, mail } = useServices();
  const showNotice = useNotices((state) => state.show);
  const copyLink = useCopyLink();
  const job = useExportJob();
  const [forumSongs, setForumSongs] = useState(null);
  const playlistName = isPlaylist ? title : undefined;

  /** Serializes the items, then calls `send` with the text and with that text as a file. */
  const sendRecords = (send) =>
    job.start(async (control) => {
      const text = joinRecords(await mapInSlices(items, writeItemRecord, control), playlistName);
      const file = { name: title, extension: 'txt', mimeType: 'text/plain', chunks: [text, '\n'] };
      await send(text, { ...file, signal: control.signal });
    });

  async function sendMail(text, attachment) {
    const { needsManualAttachment } = await mail.composeMessage({
      subject: title,
      body: t('share.mailBody', { title }),
      link: writeShedbookLink(text),
      attachment,
    });
    if (needsManualAttachment) showNotice('share.attachFile');
  }

  const handleMail = () => sendRecords(sendMail);
  const handleCopyLink = () => sendRecords((text) => copyLink(writeShedbookLink(text)));
  const handleFile = () => sendRecords((_text, file) => files.deliver(file));
  const handleForumLink = () =>
    job.start(async (control) =>
      setForumSongs(await mapInSlices(items, writeItemForumSong, control))
    );

  return (
    <Rows>
      <TileGrid columns={2}>
        <Tile icon={Mail} label={t('share.mail')} onPress={handleMail} />
        <Tile icon={Link} label={t('share.copyLink')} onPress={handleCopyLink} />
        <Tile icon={FileText} label={t('share.file')} onPress={handleFile} />
        <Tile icon={Users} label={t('share.forum.title')} onPress={handleForumLink} />
      </TileGrid>
      {isPlaylist && job.isRunning && (
        <ProgressBar label={t('share.preparing')} fraction={job.progress} />
      )}
      {forumSongs && (
        <ForumLinkDialog
          title={title}
          playlistName={playlistName}
          forumSongs={forumSongs}
          onClose={() => setForumSongs(null)}
        />
      )}
    </Rows>
  );
}
