import { useMemberName } from '../../queries/members';
import { useTemplates } from '../../queries/templates';

/** Names the members and the template that an entry holds as ids. */
export function useEntryNames({ input }) {
  const memberName = useMemberName();
  const { data: templates } = useTemplates({ enabled: !!input.values?.templateId });
  return (id) => templates?.find((template) => template.id === id)?.name ?? memberName(id);
}
