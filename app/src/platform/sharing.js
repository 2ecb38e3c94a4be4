import { Linking } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export const hasShareSheet = true;

/** Resolves to whether it worked. */
export async function copyText(text) {
  Clipboard.setString(text);
  return true;
}

export const shareAddress = ({ title, url }) => Share.open({ title, subject: title, url, failOnCancel: false });

/** Shows the address that `findAddress()` resolves to in the browser. */
export const openPage = async (findAddress) => Linking.openURL(await findAddress());
