import {hash} from 'node:crypto';
import {MAX_ATTACHMENT_BYTES} from '@vereda/domain/records/application';
import {pieceHeaders} from '@vereda/domain/wire/attachments';
import {startLender, type Lender} from '../support/lender';
import {
  aJpeg,
  AMOUNT_FIELD,
  anApplicant,
  anApplication,
  attach,
} from '../support/records';

let lender: Lender;
let template;
beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
  const photos = ['a', 'b', 'c'].map(key => ({key, label: key, type: 'photo'}));
  template = await lender.publishForm({fields: [AMOUNT_FIELD, ...photos]});
});
afterAll(() => lender.stop());

async function submitWith(...files) {
  const applicant = await lender.agent.save(
    'applicant',
    anApplicant(lender.agent),
  );
  const application = anApplication(lender.agent, applicant, template);
  files.forEach((file, index) => attach(application, 'abc'[index], file));
  return lender.agent.save('application', application);
}

async function sendPiece(
  {id, applicationId},
  file,
  offset = 0,
  piece = file.subarray(offset),
) {
  const headers = pieceHeaders({
    id,
    applicationId,
    offset,
    size: file.length,
    sha256: hash('sha256', file),
  });
  return (
    await lender.agent.request('POST', '/attachments', piece, headers)
  ).json();
}

const download = async (viewer, {id}) => {
  const reply = await viewer.request('GET', `/attachments/${id}`);
  return reply.ok ? Buffer.from(await reply.arrayBuffer()) : reply.status;
};

it('holds qualification back until a cut upload and an empty one are sent again', async () => {
  const files = [aJpeg(), aJpeg(), aJpeg()];
  const application = await submitWith(...files);
  const [whole, cut, empty] = application.attachments;
  await sendPiece(whole, files[0]);
  expect(await sendPiece(cut, files[1], 0, files[1].subarray(0, 1000))).toEqual(
    {received: 1000},
  );
  expect(await sendPiece(empty, files[2], 0, Buffer.alloc(0))).toMatchObject({
    code: 'attachment_damaged',
  });

  const waiting = await lender.agent.find('application', application.id);
  expect(waiting.status).toBe('submitted');
  expect(
    waiting.attachments.filter(({remoteKey}) => remoteKey).map(({id}) => id),
  ).toEqual([whole.id]);
  expect(await download(lender.agent, cut)).toBe(404);

  await sendPiece(cut, files[1], 1000);
  await sendPiece(empty, files[2]);
  await lender.untilStatus(application, 'approved');
  expect(await download(lender.supervisor, cut)).toEqual(files[1]);
});

it('starts over when the bytes do not match their checksum', async () => {
  const file = aJpeg();
  const [attachment] = (await submitWith(file)).attachments;
  await sendPiece(attachment, file, 0, aJpeg(1000));
  expect(await sendPiece(attachment, file, 1000)).toMatchObject({
    code: 'attachment_damaged',
  });
  expect(await sendPiece(attachment, file)).toEqual({received: file.length});
});

it('takes a retaken photo in place of a lost one, but never in place of a whole one', async () => {
  const [lost, retaken] = [aJpeg(2000), aJpeg(3000)];
  const [attachment] = (await submitWith(lost)).attachments;
  await sendPiece(attachment, lost, 0, lost.subarray(0, 500));
  await sendPiece(attachment, retaken);
  await sendPiece(attachment, aJpeg(4000));
  expect(await download(lender.agent, attachment)).toEqual(retaken);
});

it('judges type and size by the bytes', async () => {
  const [attachment] = (await submitWith(aJpeg())).attachments;
  expect(
    await sendPiece(attachment, Buffer.from('<svg onload="x"/>')),
  ).toMatchObject({code: 'unsupported_type'});
  const huge = aJpeg(MAX_ATTACHMENT_BYTES + 1);
  expect(
    await sendPiece(attachment, huge, 0, huge.subarray(0, 10)),
  ).toMatchObject({code: 'too_large'});
});
