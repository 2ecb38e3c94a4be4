import { noteParts } from '@teamcase/domain/mentions';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import LinkedText from '../Cases/LinkedText';

/** A note's text, with its links tappable and its mentions under today's names. Other props are `Text`'s. */
export default function NoteText({ note, ...text }) {
  const { variant, tone } = text;
  return (
    <Text selectable {...text}>
      {noteParts(note, useMemberName()).map((part, index) =>
        part.memberId ? (
          <Text key={index} variant={variant} bold tone="primary">
            {part.text}
          </Text>
        ) : (
          <LinkedText key={index} variant={variant} tone={tone}>
            {part.text}
          </LinkedText>
        )
      )}
    </Text>
  );
}
