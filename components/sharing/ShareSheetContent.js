import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useClockTimeFormat } from '../../hooks/useClockTimeFormat.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useGroup } from '../../hooks/useGroup.js';
import { useOwnShare } from '../../hooks/useOwnShare.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../Button.js';
import { ErrorMessage } from '../ErrorMessage.js';
import { Footer } from '../Footer.js';
import { ScrollContent } from '../ScrollContent.js';
import { SheetHeader } from '../SheetHeader.js';
import { BackgroundPermissionPrompt } from './BackgroundPermissionPrompt.js';
import { RunningShareCard } from './RunningShareCard.js';
import { ShareOptionList } from './ShareOptionList.js';

/** Starts, changes or stops the user's share with `groupId`. */
export function ShareSheetContent({ groupId, onClose }) {
  const { device, sharing, stores } = useServices();
  const group = useGroup(groupId);
  const ownShare = useOwnShare(groupId);
  const formatTime = useClockTimeFormat();
  const options = sharing.getShareOptions(useCurrentTime());
  const [selectedOptionId, setSelectedOptionId] = useState(ownShare.optionId);
  const option = options.find(({ id }) => id === selectedOptionId) ?? options[0];

  // After a slow request the host may be showing another sheet, which must stay open.
  const onCloseRef = useRef(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  const start = useAsyncAction(async () => {
    try {
      await sharing.startSharing(groupId, option.id);
    } catch (error) {
      if (error.code !== 'location_unavailable') {
        throw error;
      }
      // Closing uncovers `LocationBanner`, which names the cause and links to Settings.
      onCloseRef.current?.();
      return;
    }
    // After an offline start the sheet stays open, to explain that nobody sees the user yet.
    if (stores.sharing.getState().sharesByGroupId[groupId]?.status !== 'pending') {
      device.haptics.playFeedback('success');
      onCloseRef.current?.();
    }
  });

  const stop = useAsyncAction(async () => {
    await sharing.stopSharing(groupId);
    onCloseRef.current?.();
  });

  function handleSelectOption(optionId) {
    device.haptics.playFeedback('selection');
    setSelectedOptionId(optionId);
  }

  if (!group) {
    return null;
  }

  return (
    <>
      <SheetHeader
        onClose={onClose}
        subtitle={`Only with ${group.name}`}
        title="Share your location"
      />
      <ScrollContent>
        {ownShare.isRunning && (
          <RunningShareCard isStopping={stop.isPending} onStop={stop.run} ownShare={ownShare} />
        )}
        <ShareOptionList
          onSelectOption={handleSelectOption}
          options={options}
          selectedOptionId={option.id}
        />
        <BackgroundPermissionPrompt />
      </ScrollContent>
      <Footer>
        <ErrorMessage error={stop.error ?? start.error} />
        <Button
          icon={Radio}
          isLoading={start.isPending}
          label={`Share until ${option.endsAtMs === null ? 'I stop' : formatTime(option.endsAtMs)}`}
          onPress={start.run}
        />
      </Footer>
    </>
  );
}
