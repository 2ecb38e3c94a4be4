import Thumbnail from './Thumbnail';

/** The first thumbnail of a case, on its card. */
export default function CaseCover({ cover, size }) {
  if (!cover) return null;
  return <Thumbnail size={size} item={{ id: cover.mediaId, thumbnailUrl: cover.thumbnailUrl, hasThumbnail: true, mimeType: 'image/jpeg' }} />;
}
