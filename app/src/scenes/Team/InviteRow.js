import { formatDate } from '../../utils/format';
import PersonRow from './PersonRow';

const MAIL_PROBLEMS = {
  delayed: 'Mail not sent yet: the mail server is not taking it. We keep trying.',
  refused: 'Mail refused by the mail server. Check the address. They can still sign in with it and accept.',
};

export default function InviteRow({ invite: { email, role, status, expiresAt, mailProblem }, onPress }) {
  const isExpired = status === 'expired';
  return (
    <PersonRow
      title={email}
      subtitle={`${isExpired ? 'Expired' : 'Expires'} ${formatDate(expiresAt)}`}
      problem={!isExpired && MAIL_PROBLEMS[mailProblem]}
      memberRole={role}
      onPress={onPress}
    />
  );
}
