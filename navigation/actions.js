/** Replaces every route above the group list with `routes`. */
export function resetAboveGroupList(navigationRef, routes) {
  const [groupListRoute] = navigationRef.getRootState().routes;
  navigationRef.reset({ index: routes.length, routes: [groupListRoute, ...routes] });
}

/** Shows the map of `groupId`. A map that is already open keeps its viewport. */
export function openGroupMap(navigationRef, groupId) {
  const existingRoute = navigationRef
    .getRootState()
    .routes.find((route) => route.name === 'GroupMap' && route.params.groupId === groupId);
  resetAboveGroupList(navigationRef, [existingRoute ?? { name: 'GroupMap', params: { groupId } }]);
}
