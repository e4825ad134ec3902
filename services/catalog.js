/** Searches the server's public catalog of maps. */
export function createCatalogService({ stores, api, maps }) {
  function searchMaps({ query = '', ...options }) {
    return api.searchCatalog({ query: query.trim(), ...options });
  }

  /** Prefers the installed file, which also shows offline. */
  function getThumbnailUri(mapSummary) {
    const venueMap = stores.maps.getState().installedMapsById[mapSummary.id];
    return venueMap?.thumbnailUrl
      ? maps.getFileUri(venueMap, venueMap.thumbnailUrl)
      : api.getAbsoluteUrl(mapSummary.thumbnailUrl);
  }

  return { searchMaps, getThumbnailUri };
}
