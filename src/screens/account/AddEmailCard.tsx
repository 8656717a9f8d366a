import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { PromptCard } from './PromptCard';

type AddEmailCardProps = { description: string; onDismiss?(): void };

export function AddEmailCard(props: AddEmailCardProps) {
  const navigation = useNavigation();
  return (
    <PromptCard title="Keep your record safe" {...props}>
      <Button
        label="Add e-mail sign-in"
        variant={props.onDismiss ? 'secondary' : 'primary'}
        isCompact
        onPress={() => navigation.navigate('EmailAddress')}
      />
    </PromptCard>
  );
}
