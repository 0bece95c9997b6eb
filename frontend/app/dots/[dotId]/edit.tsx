import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { DotEditor } from '../../../components/dots/DotEditor';
import { MissingDotScreen } from '../../../components/dots/MissingDotScreen';
import { leaveScreen } from '../../../components/ui/leaveScreen';
import { useUpdateDot } from '../../../hooks/useDotMutations';
import { useDot } from '../../../hooks/useDots';

export default function EditDotScreen() {
  const { dotId } = useLocalSearchParams<{ dotId: string }>();
  const { status, dot } = useDot(dotId);
  const updateDot = useUpdateDot();

  // An effect, because the editor blocks navigation until it has rendered the successful save.
  useEffect(() => {
    if (updateDot.isSuccess) leaveScreen();
  }, [updateDot.isSuccess]);

  if (!dot) return <MissingDotScreen kind="modal" status={status} />;
  return (
    <DotEditor
      dot={dot}
      saveState={updateDot}
      onSave={(input) => updateDot.mutate({ dot, input })}
    />
  );
}
