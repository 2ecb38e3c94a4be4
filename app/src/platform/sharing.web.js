export const hasShareSheet = Boolean(navigator.share);

// The clipboard library does not tell when a browser refuses, as Safari does once a request has come between the tap and the copy.
export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}

export const shareAddress = ({ title, url }) =>
  navigator.share({ title, url }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });

// The tab is opened during the tap, because one that is opened after a request counts as a pop-up.
export async function openPage(findAddress) {
  const tab = window.open();
  if (!tab) throw new Error('The browser blocked the new tab. Allow pop-ups for this site, then try again.');
  tab.opener = null;
  try {
    tab.location = await findAddress();
  } catch (error) {
    tab.close();
    throw error;
  }
}
