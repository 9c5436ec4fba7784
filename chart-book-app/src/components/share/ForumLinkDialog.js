import { useTranslation } from 'react-i18next';
import { writeForumLink } from '../../music/formats/forumLinkWriter.js';
import { writeForumPage } from '../../music/formats/forumPage.js';
import { useNotices, useServices } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Dialog from '../common/Dialog.js';
import Words from '../common/Words.js';
import { useCopyLink } from './useCopyLink.js';

const MAX_LISTED_TITLES = 3;

/** @returns {[string, string[]][]} Each loss code with the titles of the songs that it affects. */
function groupTitlesByLoss(forumSongs) {
  const codes = new Set(forumSongs.flatMap(({ losses }) => losses));
  return [...codes].map((code) => [
    code,
    forumSongs.filter(({ losses }) => losses.includes(code)).map(({ title }) => title),
  ]);
}

/** Offers `forumSongs` as an irealb:// link or file, after listing what that format loses. */
export default function ForumLinkDialog({ title, playlistName, forumSongs, onClose }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const showFailure = useNotices((state) => state.showFailure);
  const copyLink = useCopyLink();
  const losses = groupTitlesByLoss(forumSongs);

  async function handleCopyLink() {
    await copyLink(writeForumLink(forumSongs, playlistName));
    onClose();
  }

  function handleFile() {
    const link = writeForumLink(forumSongs, playlistName);
    const page = writeForumPage({ title, link, songTitles: forumSongs.map((song) => song.title) });
    files
      .deliver({ name: title, extension: 'html', mimeType: 'text/html', chunks: [page] })
      .then(onClose, () => showFailure('exporting.failed'));
  }

  return (
    <Dialog
      title={t('share.forum.title')}
      message={t(losses.length > 0 ? 'share.forum.incomplete' : 'share.forum.complete')}
      actions={[
        { label: t('share.forum.file'), kind: 'secondary', onPress: handleFile },
        { label: t('share.forum.copyLink'), onPress: handleCopyLink },
      ]}
      onClose={onClose}
    >
      {losses.map(([code, titles]) => (
        <Banner key={code} message={t(`share.forum.losses.${code}`)}>
          {playlistName ? (
            <Words look="small">
              {t('share.forum.affectedSongs', {
                titles: titles.slice(0, MAX_LISTED_TITLES).join(', '),
                count: Math.max(0, titles.length - MAX_LISTED_TITLES),
              })}
            </Words>
          ) : null}
        </Banner>
      ))}
    </Dialog>
  );
}
