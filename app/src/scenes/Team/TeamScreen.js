export default function TeamScreen() {
  return null;
}
