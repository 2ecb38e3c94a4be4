export default function TemplatePicker() {
  return null;
}
