import { realpathSync } from 'node:fs';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { FileProblem } from '../../input/findings';
import { onFile } from '../../input/read-file';

/** A course's folder. Nothing outside it is ever read, whether by `..` or by a symbolic link. */
export class CourseFolder {
  readonly root: string;

  constructor(path: string) {
    this.root = realpathSync.native(path);
  }

  /** The real, absolute path of the file that `name` means when written in the folder `from`. */
  locate(name: string, from = this.root): string {
    const path = this.#confine(resolve(from, name.replaceAll('\\', '/')));
    return this.#confine(onFile(() => realpathSync.native(path)));
  }

  #confine(path: string): string {
    const route = relative(this.root, path);
    if (route.split(sep)[0] !== '..' && !isAbsolute(route)) return path;
    throw new FileProblem('It is outside the course folder. Copy it into the folder.');
  }
}
