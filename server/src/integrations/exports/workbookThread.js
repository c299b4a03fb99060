// JavaScript, since a thread loads its file with no compiler in between.
const {parentPort} = require('node:worker_threads');
const writeExcelFile = require('write-excel-file/node');

const sheet = [];

parentPort.on('message', async ({rows, options}) => {
  if (rows) {
    sheet.push(...rows);
  } else {
    parentPort.postMessage(await writeExcelFile(sheet, options).toBuffer());
  }
});
