import { mdiCloudOffOutline } from '@mdi/js';
import Button from './Button';

export default function SaveButton({ online, label = 'Save', ...props }) {
  if (online) return <Button label={label} {...props} />;
  return <Button {...props} label={`${label} needs a connection`} icon={mdiCloudOffOutline} disabled />;
}
