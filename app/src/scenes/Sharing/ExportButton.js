export default function ExportButton() {
  return null;
}
