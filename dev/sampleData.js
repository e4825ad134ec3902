// The numbers are in +44 7700 900000 to 900999, a range that is reserved for fiction.

export const SAMPLE_GROUP_NAME = 'Larkfield crew';
export const SAMPLE_GROUP_MAP_ID = 'larkfield';

/** Where a simulated phone starts: the crossroads on the sample group's map. */
export const SAMPLE_POSITION = { lat: 52.0834, lon: -1.4127 };

/** Members of the sample group for a developer to sign in as. The first one is its creator. */
export const TEST_LOGINS = [
  { displayName: 'Alex Sample', phoneNumber: '+447700900001' },
  { displayName: 'Sam Example', phoneNumber: '+447700900002' },
];

export const SIMULATED_MEMBERS = [
  { displayName: 'Noor Sample', phoneNumber: '+447700900011' },
  { displayName: 'Maya Demo', phoneNumber: '+447700900012' },
  { displayName: 'Ben Example', phoneNumber: '+447700900013' },
  { displayName: 'Cleo Test', phoneNumber: '+447700900014' },
  { displayName: 'Theo Demo', phoneNumber: '+447700900015' },
];
