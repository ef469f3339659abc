import { SERVER_TIME_HEADER } from '@lectern/domain';
import type { EssayPorts, PhotoUpload, Picked } from '../../src/essays';
import { jpegOf } from './jpeg';
import type { Life } from './life';
import type { PhoneHardware } from './phone-hardware';

/** A camera and gallery, and uploads to the real server. */
export class EssayFakes {
  pick: (most: number) => Picked | Promise<Picked> = () => ({ kind: 'picked', uris: [] });
  pending: string[] = [];
  /** The size of a photo at full quality. A URI that contains "broken" cannot be read. */
  fullBytes = 2_000;

  constructor(readonly hardware: PhoneHardware) {}

  ports(life: Life): EssayPorts {
    return {
      photos: {
        pick: (_, most) => life.guard(() => this.pick(most)),
        recoverPicked: () => life.guard(() => this.pending.splice(0)),
        encode: (uri, { maxPixels, quality }) =>
          life.guard(() => {
            if (uri.includes('broken')) throw new Error('Could not load the image.');
            return jpegOf(uri, maxPixels, Math.floor(this.fullBytes * quality)).toString('base64');
          }),
        upload: (upload) => life.guard(() => this.upload(upload)),
      },
    };
  }

  private async upload({ url, headers, field, jpegBase64 }: PhotoUpload) {
    const fault = await this.hardware.link.faultOf('POST', url);
    if (fault === 'dropped') throw new Error('Network Error');
    const body = new FormData();
    body.append(field, new Blob([Buffer.from(jpegBase64, 'base64')]), 'photo.jpg');
    const answer = await fetch(url, { method: 'POST', headers, body });
    const text = await answer.text();
    if (fault === 'reply-lost') throw new Error('Network Error');
    return {
      status: answer.status,
      serverTime: answer.headers.get(SERVER_TIME_HEADER) ?? undefined,
      text,
    };
  }
}
