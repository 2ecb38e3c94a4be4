const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

// Each allowed type, with the file name endings that stand for it.
const ENDINGS = {
  'image/jpeg': 'jpg jpeg jpe jfif',
  'image/png': 'png apng',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/avif': 'avif',
  'image/heic': 'heic',
  'image/heif': 'heif hif',
  'image/tiff': 'tif tiff',
  'image/bmp': 'bmp',
  'image/svg+xml': 'svg',
  'video/mp4': 'mp4 m4v',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'video/3gpp': '3gp 3gpp 3g2',
  'video/matroska': 'mkv',
  'video/mpeg': 'mpg mpeg',
  'video/vnd.avi': 'avi',
  'application/pdf': 'pdf',
  'application/msword': 'doc dot',
  'application/vnd.ms-excel': 'xls xlt',
  'application/vnd.ms-powerpoint': 'ppt pps',
  'application/vnd.ms-outlook': 'msg',
  'application/vnd.visio': 'vsdx',
  'application/vnd.ms-word.document.macroenabled.12': 'docm',
  'application/vnd.ms-excel.sheet.macroenabled.12': 'xlsm',
  [`${OFFICE}.wordprocessingml.document`]: 'docx',
  [`${OFFICE}.wordprocessingml.template`]: 'dotx',
  [`${OFFICE}.spreadsheetml.sheet`]: 'xlsx',
  [`${OFFICE}.spreadsheetml.template`]: 'xltx',
  [`${OFFICE}.presentationml.presentation`]: 'pptx',
  [`${OFFICE}.presentationml.slideshow`]: 'ppsx',
  [`${OPEN_DOCUMENT}.text`]: 'odt',
  [`${OPEN_DOCUMENT}.spreadsheet`]: 'ods',
  [`${OPEN_DOCUMENT}.presentation`]: 'odp',
  [`${OPEN_DOCUMENT}.graphics`]: 'odg',
  'text/plain': 'txt text log eml',
  'text/csv': 'csv',
  'text/tab-separated-values': 'tsv',
  'text/markdown': 'md',
  'text/rtf': 'rtf',
  'text/html': 'html htm',
  'text/xml': 'xml',
  'text/calendar': 'ics',
  'application/json': 'json',
};

// Other names that pickers, browsers and content detection give to the same types.
const ALIASES = new Map(
  Object.entries({
    'image/jpg': 'image/jpeg',
    'image/pjpeg': 'image/jpeg',
    'image/apng': 'image/png',
    'image/heic-sequence': 'image/heic',
    'image/heif-sequence': 'image/heif',
    'image/x-ms-bmp': 'image/bmp',
    'video/x-m4v': 'video/mp4',
    'video/3gpp2': 'video/3gpp',
    'video/x-matroska': 'video/matroska',
    'video/x-msvideo': 'video/vnd.avi',
    'video/mp1s': 'video/mpeg',
    'video/mp2p': 'video/mpeg',
    'application/rtf': 'text/rtf',
    'application/xml': 'text/xml',
    'text/comma-separated-values': 'text/csv',
  })
);

// A computer runs these when they are opened, whatever type they claim to be. Scripts are text, so their content does not give them away.
const PROGRAM_ENDINGS = `apk application appref-ms applescript bash bat cmd com command desktop dll exe hta inf iqy jar jnlp js jse lnk mobileconfig
  msc msi pif ps1 psm1 py pyw reg scf scr settingcontent-ms sh slk url vb vbe vbs ws wsc wsf wsh zsh`;
// Never text, so that nobody waits for 50 MB to be sent before they are told.
const ARCHIVE_AND_SOUND_ENDINGS = '7z aac dmg flac gz iso m4a mp3 ogg opus rar tar tgz wav wma zip';
const REFUSED_ENDINGS = new Set(`${PROGRAM_ENDINGS} ${ARCHIVE_AND_SOUND_ENDINGS}`.split(/\s+/));

const TYPE_OF_ENDING = new Map(Object.entries(ENDINGS).flatMap(([mimeType, endings]) => endings.split(' ').map((ending) => [ending, mimeType])));

const endingOf = (fileName) => /\.([^.]+?)[.\s]*$/.exec(fileName)?.[1].toLowerCase();

export const hasKnownEnding = (fileName) => TYPE_OF_ENDING.has(endingOf(fileName));

export function kindOf(mimeType) {
  const [family] = mimeType.split('/');
  return family === 'image' || family === 'video' ? family : 'document';
}

/** Our name for a type, however it is spelled, or null when it is not allowed. */
export function allowedMimeType(mimeType) {
  const bare = (mimeType ?? '').split(';')[0].trim().toLowerCase();
  return Object.hasOwn(ENDINGS, bare) ? bare : (ALIASES.get(bare) ?? null);
}

/**
 * `{ mimeType, kind }` for a file that may be uploaded, or null. The name counts first, because devices often report no type or a
 * wrong one. Trades have countless formats of text, so any other file is taken for text until the server has judged its content.
 */
export function acceptedFileType(fileName, reportedMimeType) {
  const ending = endingOf(fileName);
  if (REFUSED_ENDINGS.has(ending)) return null;
  const mimeType = TYPE_OF_ENDING.get(ending) ?? allowedMimeType(reportedMimeType) ?? 'text/plain';
  return { mimeType, kind: kindOf(mimeType) };
}
