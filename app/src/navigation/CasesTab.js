import { useIsFocused } from '@react-navigation/native';
import Screen from '../components/Screen';
import CaseListScreen from '../scenes/Cases/CaseListScreen';
import { useFiltersInAddress, useShowsTable } from '../scenes/Cases/useCaseView';
import Feed from '../scenes/Feed/Feed';
import { useDesk } from './useDesk';

/** On a desk the cards have a pane of their own, and the team's feed fills the place where a case opens. */
export default function CasesTab({ navigation, route }) {
  const desk = useDesk();
  const table = useShowsTable();
  useFiltersInAddress({ navigation, route });
  return desk && !table ? <FeedPane navigation={navigation} /> : <CaseListScreen navigation={navigation} table={desk} />;
}

const FeedPane = ({ navigation }) => <Screen title="What happened">{useIsFocused() && <Feed navigation={navigation} />}</Screen>;
