export default function MediaTab() {
  return null;
}
