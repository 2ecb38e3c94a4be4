import TextField from '../../components/TextField';

export default function NameField(props) {
  return (
    <TextField
      label="Your name"
      hint="Your team sees it, and so does anyone with a share link."
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
