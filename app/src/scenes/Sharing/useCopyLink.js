import { useToast } from '../../components/Toast';
import { copyText } from '../../platform/sharing';

export function useCopyLink() {
  const toast = useToast();
  return async (url) => toast((await copyText(url)) ? 'Link copied' : 'The link was not copied. Tap Copy, or select its address.');
}
