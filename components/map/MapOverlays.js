import Flag from 'lucide-react-native/icons/flag';
import { ChangeMapDialog } from '../catalog/ChangeMapDialog.js';
import { MapChooserContent } from '../catalog/MapChooserContent.js';
import { ConfirmDialog } from '../ConfirmDialog.js';
import { MemberSheetContent } from '../members/MemberSheetContent.js';
import { RemoveMemberDialog } from '../members/RemoveMemberDialog.js';
import { ShareSheetContent } from '../sharing/ShareSheetContent.js';
import { Sheet } from '../Sheet.js';

/**
 * @typedef {{ type: 'share' | 'mapChooser' | 'discardDraft' }
 *   | { type: 'members', itemIds?: string[] }
 *   | { type: 'changeMap', venueMap: object }
 *   | { type: 'removeMember', member: object }} Overlay
 */

const SHEET_TYPES = ['share', 'members', 'mapChooser'];

/**
 * The map screen's one sheet, which swaps its content, and its dialogs. At most one is open.
 * @param {{ overlay: Overlay | null }} props
 */
export function MapOverlays({
  scene,
  overlay,
  onChangeOverlay,
  onShowItem,
  onBrowseCatalog,
  onDiscardDraft,
}) {
  const groupId = scene.group.id;
  const type = overlay?.type;
  const closeOverlay = () => onChangeOverlay(null);

  function showItem(itemId) {
    closeOverlay();
    onShowItem(itemId);
  }

  function browseCatalog() {
    closeOverlay();
    onBrowseCatalog();
  }

  return (
    <>
      <Sheet isVisible={SHEET_TYPES.includes(type)} onClose={closeOverlay}>
        {type === 'share' && <ShareSheetContent groupId={groupId} onClose={closeOverlay} />}
        {type === 'members' && (
          <MemberSheetContent
            itemIds={overlay.itemIds}
            onClose={closeOverlay}
            onRemoveMember={(member) => onChangeOverlay({ type: 'removeMember', member })}
            onShowItem={showItem}
            scene={scene}
          />
        )}
        {type === 'mapChooser' && (
          <MapChooserContent
            groupId={groupId}
            onBrowseCatalog={browseCatalog}
            onClose={closeOverlay}
            onSelectMap={(venueMap) => onChangeOverlay({ type: 'changeMap', venueMap })}
          />
        )}
      </Sheet>
      <ChangeMapDialog
        groupId={groupId}
        onClose={closeOverlay}
        venueMap={type === 'changeMap' ? overlay.venueMap : null}
      />
      <RemoveMemberDialog
        groupId={groupId}
        member={type === 'removeMember' ? overlay.member : null}
        onClose={() => onChangeOverlay({ type: 'members' })}
      />
      <ConfirmDialog
        isDestructive
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        icon={Flag}
        isVisible={type === 'discardDraft'}
        message="The label you typed hasn’t been saved."
        onClose={closeOverlay}
        onConfirm={onDiscardDraft}
        title="Discard your changes?"
      />
    </>
  );
}
