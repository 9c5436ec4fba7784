import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../music/limits.js';
import NameDialog from '../common/NameDialog.js';

/** Renames a playlist when given its `name`, and otherwise names a new one. */
export default function PlaylistNameDialog({ name, ...rest }) {
  const { t } = useTranslation();
  return (
    <NameDialog
      title={t(name ? 'playlists.renameTitle' : 'playlists.new')}
      name={name}
      maxLength={LIMITS.playlistNameLength}
      saveLabel={t(name ? 'common.save' : 'playlists.create')}
      {...rest}
    />
  );
}
