import { useCallback, useSyncExternalStore } from 'react';
import { CheckboxField, Section, TextForm } from './fields.js';
import { usePolledValue } from './usePolledValue.js';

const VISIBLE_NOTIFICATION_COUNT = 3;

/** What the operating system sends to the app, and what the app asked it to show. */
export function SystemSection({ device }) {
  const { appState, camera, notifications, system } = device;
  const isForeground = useSyncExternalStore(appState.subscribeForeground, appState.isForeground);
  const shownNotifications = usePolledValue(notifications.getShownNotifications, []);
  const { sharedMessage, clipboardText, settingsOpenCount } = usePolledValue(
    useCallback(
      () => ({
        sharedMessage: system.getSharedMessages().at(-1),
        clipboardText: system.getClipboardText(),
        settingsOpenCount: system.getSettingsOpenCount() + system.getLocationSettingsOpenCount(),
      }),
      [system],
    ),
    {},
  );

  function openNotification({ groupId }) {
    appState.setForeground(true);
    notifications.emitResponse({ groupId });
  }

  return (
    <Section title="System">
      <CheckboxField
        isChecked={isForeground}
        label="App in the foreground"
        onChange={appState.setForeground}
      />
      <TextForm label="Invite link" onSubmit={system.emitUrl} submitLabel="Open" />
      <TextForm label="Text of a QR code" onSubmit={camera.emitScan} submitLabel="Scan" />
      {sharedMessage && <p>Shared: {sharedMessage}</p>}
      {clipboardText && <p>Copied: {clipboardText}</p>}
      {settingsOpenCount > 0 && <p>The app opened Settings: use the Permissions section.</p>}
      {shownNotifications.slice(-VISIBLE_NOTIFICATION_COUNT).map((notification, index) => (
        <button key={index} onClick={() => openNotification(notification)}>
          {notification.text}
        </button>
      ))}
    </Section>
  );
}
