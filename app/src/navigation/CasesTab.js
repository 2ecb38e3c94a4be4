import { mdiBriefcaseOutline } from '@mdi/js';
import Screen from '../components/Screen';
import { EmptyState } from '../components/States';
import { Stack } from '../components/Layout';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import { useDesk } from './useDesk';

/** On a desk the list has a pane of its own, and this is the place where a case opens. */
export default function CasesTab({ navigation }) {
  if (!useDesk()) return <CaseListScreen navigation={navigation} />;
  return (
    <Screen title="No case open">
      <Stack grow style={{ justifyContent: 'center' }}>
        <EmptyState icon={mdiBriefcaseOutline} title="Choose a case" message="Its details, photos and tasks open here, beside the list." />
      </Stack>
    </Screen>
  );
}
