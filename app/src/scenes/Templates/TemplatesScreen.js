import { mdiClipboardCheckOutline, mdiClipboardSearchOutline, mdiClipboardTextOutline, mdiLightbulbOutline, mdiWrenchOutline } from '@mdi/js';
import { can } from '@teamcase/domain/permissions';
import { fold } from '@teamcase/domain/typedText';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import FloatingButton from '../../components/FloatingButton';
import { Stack } from '../../components/Layout';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useMember } from '../../queries/session';
import { useTemplates } from '../../queries/templates';
import { useGoBack } from '../../utils/useGoBack';
import { describeContents } from './templateText';

const STARTER_ICONS = { inspection: mdiClipboardSearchOutline, service: mdiWrenchOutline, project: mdiLightbulbOutline };

export default function TemplatesScreen({ navigation }) {
  const query = useTemplates();
  const mayManage = can(useMember(), 'manageTemplates');
  const templates = query.data ?? [];
  const taken = new Set(templates.map(({ name }) => fold(name)));
  const starters = Object.entries(STARTER_TEMPLATES).filter(([, { name }]) => mayManage && !taken.has(fold(name)));
  const edit = (params) => navigation.navigate('TemplateEditor', params);

  return (
    <Screen title="Templates" onBack={useGoBack()}>
      <QueryState query={query}>
        <ScrollBody gap={24} contentContainerStyle={{ paddingBottom: 64 }}>
          <Text tone="muted">
            A template starts a case with its folders, first tasks and checklist.{' '}
            {mayManage ? 'Each case takes a copy, so editing a template never changes past work.' : 'Admins keep them.'}
          </Text>
          {templates.length > 0 && (
            <Stack>
              {templates.map((template) => (
                <Row
                  key={template.id}
                  icon={template.itemCount > 0 ? mdiClipboardCheckOutline : mdiClipboardTextOutline}
                  title={template.name}
                  subtitle={describeContents(template)}
                  onPress={mayManage ? () => edit({ templateId: template.id }) : undefined}
                />
              ))}
            </Stack>
          )}
          {starters.length > 0 && (
            <Section title="Start from an example">
              {starters.map(([starter, { name, description }]) => (
                <Row key={starter} icon={STARTER_ICONS[starter]} title={name} subtitle={description} onPress={() => edit({ starter })} />
              ))}
            </Section>
          )}
        </ScrollBody>
      </QueryState>
      {mayManage && <FloatingButton label="New template" onPress={() => edit({})} />}
    </Screen>
  );
}
