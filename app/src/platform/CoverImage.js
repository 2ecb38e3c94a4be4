import { Image } from 'react-native';

/** A picture from the device's own storage that fills its parent. */
export default function CoverImage({ uri }) {
  return <Image source={{ uri }} fadeDuration={0} style={{ width: '100%', height: '100%' }} />;
}
