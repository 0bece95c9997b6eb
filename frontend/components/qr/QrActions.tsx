import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type Svg from 'react-native-svg';

import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { playHaptic } from '../ui/haptics';
import { showToast } from '../ui/toast';
import { renderDoorSign } from './doorSign';
import { buildExportFileName } from './exportFileName';
import { captureQrImage, QrImage } from './QrImage';

const FAILURE_MESSAGES = {
  image: "Couldn't export the QR code. Try again.",
  print: "Couldn't print the door sign. Try again.",
  pdf: "Couldn't export the door sign. Try again.",
};

type ExportKind = keyof typeof FAILURE_MESSAGES;

export function QrActions({ name, ringUrl }: { name: string; ringUrl: string }) {
  const { exportService } = useServices();
  const imageRef = useRef<Svg>(null);

  async function runExport(kind: ExportKind) {
    switch (kind) {
      case 'image':
        return exportService.shareFile({
          name: buildExportFileName('QR code', name, 'png'),
          mimeType: 'image/png',
          content: await captureQrImage(imageRef.current),
          encoding: 'base64',
        });
      case 'print':
        return exportService.printHtml(await renderDoorSign(name, ringUrl));
      case 'pdf':
        return exportService.sharePdf({
          name: buildExportFileName('Door sign', name, 'pdf'),
          html: await renderDoorSign(name, ringUrl),
        });
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: runExport,
    onError: (_error, kind) => {
      playHaptic('error');
      showToast('error', FAILURE_MESSAGES[kind]);
    },
  });

  // iOS presents one system sheet at a time.
  function getButtonProps(kind: ExportKind) {
    return {
      isLoading: isPending && variables === kind,
      isDisabled: isPending && variables !== kind,
      onPress: () => mutate(kind),
    };
  }

  return (
    <>
      <QrImage ref={imageRef} name={name} ringUrl={ringUrl} />
      <Button label="Share or save" icon="share-outline" {...getButtonProps('image')} />
      <ButtonPair
        first={{
          label: 'Print door sign',
          icon: 'print-outline',
          variant: 'secondary',
          ...getButtonProps('print'),
        }}
        second={{ label: 'Share PDF', icon: 'document-outline', ...getButtonProps('pdf') }}
      />
    </>
  );
}
