import { useCallback, useEffect, useRef, useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { releaseUri, uriOf } from '../platform/files';
import { keptFilesOf } from '../services/media/keptFiles';
import { neighboursOf } from '../services/media/mediaList';
import { addressOf, newAddress } from '../services/media/signedAddresses';
import { thumbnailsOf } from '../services/media/thumbnails';
import { useOnline } from './connection';
import { useMember } from './session';

const RETRY_MS = 5000;
// An address that fails this soon after it was issued has not expired: the file itself cannot be shown.
const TOO_YOUNG_TO_EXPIRE_MS = 10_000;

/** The local address of an item's thumbnail, which outlives its signed addresses. Undefined while it loads, null when there is none. */
export function useThumbnail({ id, caseId, mimeType, hasThumbnail, thumbnailUrl, needsShrinking }) {
  const thumbnails = thumbnailsOf(useMember().id);
  const queryClient = useQueryClient();
  const online = useOnline();
  const [lastTry, setLastTry] = useState(null);
  const uri = thumbnails.peek(id);

  useEffect(() => {
    // A queued photo gets its thumbnail when it is compressed.
    if (uri || needsShrinking) return undefined;
    let wanted = true;
    let timer;
    const neighbours = () => neighboursOf(queryClient, { id, caseId });
    const load = () =>
      thumbnails
        .load({ id, caseId, thumbnailUrl, hasThumbnail: hasThumbnail && online }, () => wanted, neighbours)
        .catch((error) => wanted && error.unreachable && (timer = setTimeout(load, RETRY_MS)))
        .then(() => wanted && setLastTry({ id, found: Boolean(thumbnails.peek(id)) }));
    load();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [thumbnails, queryClient, uri, id, caseId, hasThumbnail, thumbnailUrl, needsShrinking, online]);

  // A photo that the server has no thumbnail of yet may have one that this device made.
  const missing = needsShrinking || (lastTry?.id === id ? !lastTry.found : !hasThumbnail && !mimeType.startsWith('image/'));
  return uri ?? (missing ? null : undefined);
}

/** The local address of a file that is kept on the device. Undefined while it is looked for, null when it is not there. */
function useKeptUri({ id, caseId, mimeType, width, height, hasThumbnail }, variant) {
  const kept = keptFilesOf(useMember().id);
  const [found, setFound] = useState(null);
  useEffect(() => {
    let wanted = true;
    const finding = kept.find({ id, caseId, mimeType, width, height, hasThumbnail }, variant).then(
      (source) => source && uriOf(source),
      () => null
    );
    finding.then((uri) => wanted && setFound({ id, uri }));
    return () => {
      wanted = false;
      finding.then((uri) => uri && releaseUri(uri));
    };
  }, [kept, id, caseId, mimeType, width, height, hasThumbnail, variant]);
  return found?.id === id ? found.uri : undefined;
}

/**
 * An address of an item's 'preview' or 'original': that of its kept copy, or a signed one. Call `renew` when it is refused; `failed` says
 * that a new one did not help, and `needsConnection` that there is no copy.
 */
export function useSignedAddress(item, variant) {
  const { id, caseId } = item;
  const keptUri = useKeptUri(item, variant);
  const needsConnection = keptUri === null;
  const online = useOnline() && needsConnection;
  const [url, setUrl] = useState(null);
  const [refused, setRefused] = useState(undefined);
  const [failed, setFailed] = useState(false);
  const renewedAt = useRef(0);

  useEffect(() => {
    if (!online) return undefined;
    let wanted = true;
    const asking = variant === 'original' ? newAddress(id, variant) : addressOf({ id, caseId }, variant, refused);
    setFailed(false);
    asking.then(
      (address) => wanted && (address === refused ? setFailed(true) : setUrl(address)),
      () => wanted && setFailed(true)
    );
    return () => {
      wanted = false;
    };
  }, [id, caseId, variant, online, refused]);

  const renew = useCallback(() => {
    if (Date.now() - renewedAt.current < TOO_YOUNG_TO_EXPIRE_MS) return setFailed(true);
    renewedAt.current = Date.now();
    return setRefused(url);
  }, [url]);

  return keptUri ? { url: keptUri, renew: () => setFailed(true), failed } : { url, renew, failed, needsConnection };
}
