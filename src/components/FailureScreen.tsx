import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../constants/layout';
import { Button } from './Button';
import { ScreenFrame } from './ScreenFrame';
import { StateMessage } from './StateMessage';

interface Props {
  title: string;
  detail: string;
  onRetry(): void;
}

/** Stands in for the whole app when it cannot go on. */
export function FailureScreen({ title, detail, onRetry }: Props) {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.centred}>
        <StateMessage icon="alert-circle-outline" title={title} detail={detail}>
          <Button label="Retry" onPress={() => onRetry()} />
        </StateMessage>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
