import { shallow } from 'zustand/vanilla/shallow';
import { hasShares } from '../../stores/selectors.js';
import { logFailure } from '../../utils/asyncTasks.js';

/** @param {boolean} isRequired Whether a permission that is still undetermined is a problem. */
function findProblem({ foreground, areServicesEnabled, isPrecise }, isRequired) {
  if (!areServicesEnabled) {
    return 'servicesOff';
  }
  if (foreground === 'granted') {
    return isPrecise ? null : 'approximate';
  }
  return foreground === 'denied' || isRequired ? 'denied' : null;
}

/** Keeps the location permissions, and the problem that they pose for sharing, in the store. */
export function createPermissionService({ device, stores }) {
  // A one-time permission reverts to undetermined, also while a share is running.
  function storePermissions(permissions, isRequired = hasShares(stores.sharing.getState())) {
    const state = stores.location.getState();
    const problem = findProblem(permissions, isRequired);
    if (problem !== state.problem || !shallow(permissions, state.permissions)) {
      const ownFix = canReadLocation(permissions) ? state.ownFix : null;
      stores.location.setState({ permissions, problem, ownFix });
    }
    return permissions;
  }

  function refreshPermissions() {
    const reading = device.location.getPermissions().then(storePermissions);
    return logFailure('Reading the location permissions', reading);
  }

  async function requestForegroundPermission() {
    return storePermissions(await device.location.requestForegroundPermission(), true);
  }

  // The system offers the background permission only after the foreground one.
  async function requestBackgroundPermission() {
    const permissions = await requestForegroundPermission();
    return permissions.foreground === 'granted'
      ? storePermissions(await device.location.requestBackgroundPermission())
      : permissions;
  }

  return { refreshPermissions, requestForegroundPermission, requestBackgroundPermission };
}

export function canReadLocation(permissions) {
  return permissions?.foreground === 'granted' && permissions.areServicesEnabled;
}
