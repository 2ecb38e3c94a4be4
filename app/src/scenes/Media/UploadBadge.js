export default function UploadBadge() {
  return null;
}
