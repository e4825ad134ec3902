import { logFailure } from '../../utils/asyncTasks.js';
import { createArrivalDetector } from './arrivalDetector.js';
import { getMapContext } from './mapContext.js';
import { isFixAccepted, isFixCurrent } from './sharingRules.js';

/** Reports the user's arrivals to the groups that they share with. A failed report is dropped. */
export function createArrivalReporter({ stores, clock, api, shares }) {
  const detectorsByGroupId = new Map();

  function getDetector(groupId, share, mapId) {
    const key = `${share.startedAtMs}/${mapId}`;
    if (detectorsByGroupId.get(groupId)?.key !== key) {
      detectorsByGroupId.set(groupId, { key, ...createArrivalDetector() });
    }
    return detectorsByGroupId.get(groupId);
  }

  function findArrival(groupId, share, fix) {
    const { venueMap, floorLevel } = getMapContext(stores, groupId, fix);
    if (!venueMap || !isFixAccepted(fix, share)) {
      return null;
    }
    const detector = getDetector(groupId, share, venueMap.id);
    const area = detector.detectArrival(venueMap, { ...fix, floorLevel });
    // A notice carries no time, and the system can deliver a fix minutes late.
    const isReported = area && isFixCurrent(fix, clock.getTimeMs());
    return isReported ? { mapId: venueMap.id, areaId: area.id } : null;
  }

  // Of several arrivals in one batch, only the last says where the user is.
  async function reportLastArrival(groupId, share, fixes) {
    const arrivals = fixes.map((fix) => findArrival(groupId, share, fix)).filter(Boolean);
    if (arrivals.length > 0) {
      const { mapId, areaId } = arrivals.at(-1);
      await api.reportArrival(groupId, mapId, areaId);
    }
  }

  /** @param {import('../../stores/index.js').Fix[]} fixes Oldest first. */
  function reportArrivals(fixes) {
    return Promise.all(
      shares
        .listActiveShares()
        .map(([groupId, share]) =>
          logFailure('Reporting an arrival', reportLastArrival(groupId, share, fixes)),
        ),
    );
  }

  return { reportArrivals };
}
