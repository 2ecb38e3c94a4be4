import { mdiBriefcaseOutline } from '@mdi/js';
import styled from 'styled-components/native';
import { EmptyState } from '../components/States';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import { color } from '../utils/theme';
import { useDesk } from './useDesk';

/** On a desk the list has a pane of its own, and this is the place where a case opens. */
export default function CasesTab({ navigation }) {
  if (!useDesk()) return <CaseListScreen navigation={navigation} />;
  return (
    <Vacant>
      <EmptyState icon={mdiBriefcaseOutline} title="Choose a case" message="Its details, photos and tasks open here." />
    </Vacant>
  );
}

const Vacant = styled.View`
  flex: 1;
  justify-content: center;
  background-color: ${color('card')};
`;
