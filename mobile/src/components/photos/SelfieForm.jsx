import { mdiCameraOffOutline, mdiCameraOutline, mdiFaceRecognition } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { canOpenSettings, openSettings } from '../../device/settings';
import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { useSelfieCamera } from '../../hooks/useSelfieCamera';
import { confirm } from '../../stores/confirmation';
import { removeSelfie } from '../../stores/photos';
import { toastDone, toastError } from '../../utils/toast';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import { Notice } from '../Notice';
import { StateCard } from '../StateCard';
import { Text } from '../Text';
import { PrivatePicture } from './PrivatePicture';

const DELETE = {
  title: 'Delete your selfie?',
  message: 'The ride cameras stop looking for you. Pictures that you already have stay.',
  yes: 'Delete',
  no: 'Keep it',
  destructive: true,
};
const SETTINGS = { title: 'Open settings', onPress: () => openSettings().catch(toastError) };

function RegisteredSelfie({ selfie }) {
  const navigation = useNavigation();
  return (
    <Card>
      <PrivatePicture
        key={selfie.registeredAt}
        path={selfie.imageUrl}
        label="Your selfie"
        style={styles.selfie}
      />
      <Text variant="title" center heading>
        Photo+ is on
      </Text>
      <Text color="muted" center>
        When a ride camera sees you, the picture appears in My Media.
      </Text>
      <Button
        title="Open My Media"
        onPress={() => navigation.navigate('Media', {}, { pop: true })}
      />
    </Card>
  );
}

/** The selfie, or its empty state, with the consent that taking one needs. */
export function SelfieForm({ consent, selfie }) {
  const offline = useOffline();
  const camera = useSelfieCamera(consent.version);
  // A yes holds for the text that was on show. A new text asks again.
  const [ticked, setTicked] = useState(null);
  const onRecord = selfie?.consentVersion === consent.version;
  const agreed = onRecord || ticked === consent.version;

  const [remove, removing] = useAction(async () => {
    if (!(await confirm(DELETE))) return;
    await removeSelfie();
    toastDone('Your selfie is deleted.');
  });
  const { setback } = camera;
  const retry = agreed && setback?.retry && { title: 'Retry', onPress: setback.retry };
  const terms = (
    <Card look="cream">
      <Text variant="strong" heading>
        {onRecord ? 'What you agreed to' : 'Your consent'}
      </Text>
      <Text>{consent.text}</Text>
      {!onRecord && (
        <ChoiceRow
          title="Yes, I agree"
          chosen={agreed}
          onChange={(yes) => setTicked(yes ? consent.version : null)}
        />
      )}
    </Card>
  );

  return (
    <>
      {selfie ? (
        <RegisteredSelfie selfie={selfie} />
      ) : (
        <StateCard
          icon={mdiFaceRecognition}
          title="No selfie yet"
          message="Add one, and the ride cameras send your photos and videos to this app."
        />
      )}
      {!onRecord && terms}
      {camera.denied && (
        <Notice
          tone="gold"
          icon={mdiCameraOffOutline}
          text="The camera is turned off for this app. Allow it in your settings to take a selfie."
          action={canOpenSettings && SETTINGS}
        />
      )}
      {setback && <Notice tone="red" text={setback.text} action={retry} />}
      <Button
        title={selfie ? 'Replace selfie' : 'Take a selfie'}
        look={selfie ? 'secondary' : 'primary'}
        icon={mdiCameraOutline}
        disabled={!agreed || offline || removing}
        busy={camera.busy}
        onPress={camera.take}
      />
      {selfie && (
        <Button
          title="Delete selfie"
          look="danger"
          disabled={offline || camera.busy}
          busy={removing}
          onPress={remove}
        />
      )}
      {onRecord && terms}
    </>
  );
}

const styles = StyleSheet.create({ selfie: { width: 144, height: 144, alignSelf: 'center' } });
