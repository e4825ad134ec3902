import Trash2 from 'lucide-react-native/icons/trash-2';
import { useServices } from '../../hooks/useServices.js';
import { formatFileSize } from '../../utils/unitFormat.js';
import { ConfirmDialog } from '../ConfirmDialog.js';

/** Asks before deleting the files of `map`. Hidden while `map` is null. */
export function RemoveMapDialog({ map, onClose }) {
  const { maps } = useServices();

  return (
    <ConfirmDialog
      isDestructive
      confirmLabel="Remove map"
      icon={Trash2}
      isVisible={map !== null}
      message={
        map &&
        `This frees ${formatFileSize(map.fileBytes)} on your phone. You’ll need a connection to install it again.`
      }
      onClose={onClose}
      onConfirm={() => maps.removeMap(map.id)}
      title={map && `Remove ${map.name}?`}
    />
  );
}
