/** Reads from storage, so a change that exists only in memory is absent. */
export async function loadRecords({ propertyStore }) {
  return (await propertyStore.loadRecords()).records;
}

export async function loadProperties(services) {
  return (await loadRecords(services)).properties;
}

export async function loadSettings(services) {
  return (await loadRecords(services)).settings;
}
