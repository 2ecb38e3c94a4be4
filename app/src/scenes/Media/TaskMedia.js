import { memo } from 'react';
import Section from '../../components/Section';
import Text from '../../components/Text';
import MediaStrip from './MediaStrip';

function TaskMedia({ caseRecord, taskId }) {
  return (
    <Section title="Photos and files">
      <MediaStrip
        caseRecord={caseRecord}
        link={{ taskId }}
        label="Photos and files of this task"
        addLabel="Add photo or file"
        whenEmpty={<Text tone="muted">None for this task.</Text>}
      />
    </Section>
  );
}

export default memo(TaskMedia);
