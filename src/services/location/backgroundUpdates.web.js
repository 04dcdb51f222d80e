// Browsers give no location to a closed page, so the website has no background
// task. It reports the position only while it is open.

export async function startBackgroundUpdates() {}

export async function stopBackgroundUpdates() {}

export function registerLocationTask() {}
