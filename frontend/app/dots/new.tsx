import { router } from 'expo-router';
import { useEffect } from 'react';

import { DotEditor } from '../../components/dots/DotEditor';
import { useCreateDot } from '../../hooks/useDotMutations';

export default function NewDotScreen() {
  const createDot = useCreateDot();
  const createdDotId = createDot.data?.id;

  // An effect, because the editor blocks navigation until it has rendered the successful save.
  useEffect(() => {
    if (createdDotId) router.replace(`/dots/${createdDotId}`);
  }, [createdDotId]);

  return <DotEditor saveState={createDot} onSave={createDot.mutate} />;
}
