import { mdiDownloadOutline, mdiGiftOutline, mdiShareVariantOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';

import { saveFile, shareFile } from '../../device/files';
import { useAction } from '../../hooks/useAction';
import { useOffline } from '../../hooks/useOffline';
import { fetchOriginal } from '../../stores/photos';
import { toastDone } from '../../utils/toast';
import { Button } from '../Button';

/** What a pass allows. */
export function OriginalActions({ item, printable }) {
  const navigation = useNavigation();
  const offline = useOffline();
  const [download, downloading] = useAction(async () => {
    const folder = await saveFile(await fetchOriginal(item));
    if (folder !== null) toastDone(`Saved to ${folder}.`);
  });
  const [share, sharing] = useAction(async () =>
    shareFile(await fetchOriginal(item), { contentType: item.contentType, title: item.placeName }),
  );

  return (
    <>
      <Button
        title="Download"
        icon={mdiDownloadOutline}
        disabled={offline || sharing}
        busy={downloading}
        onPress={download}
      />
      <Button
        title="Share"
        look="secondary"
        icon={mdiShareVariantOutline}
        disabled={offline || downloading}
        busy={sharing}
        onPress={share}
      />
      {printable && (
        <Button
          title="Order Print"
          look="secondary"
          icon={mdiGiftOutline}
          onPress={() => navigation.navigate('PrintOrder', { id: item.id })}
        />
      )}
    </>
  );
}
