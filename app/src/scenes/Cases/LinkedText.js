import { useMemo } from 'react';
import { Linking, Platform } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { formatRefCode } from '@teamcase/domain/cases';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useFindByReference } from '../../queries/caseReferences';
import { findLinks } from '../../utils/findLinks';

const inBrowser = Platform.OS === 'web';

/** What someone typed, with its phone numbers, web addresses and case references tappable. */
export default function LinkedText({ children: typed, ...text }) {
  const parts = useMemo(() => findLinks(typed), [typed]);
  const { variant } = text;
  return (
    <Text selectable {...text}>
      {parts.map((part, index) => {
        if (part.url) return <AddressLink key={index} variant={variant} {...part} />;
        if (part.refNumber) return <CaseLink key={index} variant={variant} {...part} />;
        return part.text;
      })}
    </Text>
  );
}

function AddressLink({ url, ...link }) {
  const toast = useToast();
  if (inBrowser)
    return <Link {...link} href={url} hrefAttrs={url.startsWith('http') ? { target: '_blank', rel: 'noopener noreferrer' } : undefined} />;
  return <Link {...link} onPress={() => Linking.openURL(url).catch(() => toast(`No app on this device can open ${link.text}.`))} />;
}

function CaseLink({ refNumber, ...link }) {
  const navigation = useNavigation();
  const toast = useToast();
  const find = useFindByReference();
  const refCode = formatRefCode(refNumber);

  async function open(event) {
    event?.preventDefault?.();
    try {
      const found = await find(refNumber);
      if (found) navigation.navigate('CaseDetail', { caseId: found.id });
      else toast(`There is no case ${refCode}.`);
    } catch ({ message }) {
      toast(`${refCode} is not saved on this device. ${message}`);
    }
  }
  // Only an anchor answers to the Enter key.
  return <Link {...link} href={inBrowser ? `#${refCode}` : undefined} onPress={open} />;
}

const Link = ({ text, ...props }) => (
  <Text role="link" tone="primary" style={{ textDecorationLine: 'underline' }} {...props}>
    {text}
  </Text>
);
