import { realpath } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { FileProblem } from '../../input/findings';
import { explainFileError } from '../../input/read-file';

function isInside(folder: string, path: string): boolean {
  const route = relative(folder, path);
  return route.split(sep)[0] !== '..' && !isAbsolute(route);
}

/** A course's folder. Nothing outside it is ever read, whether by `..` or by a symbolic link. */
export class CourseFolder {
  private constructor(readonly root: string) {}

  static async open(path: string): Promise<CourseFolder> {
    return new CourseFolder(await realpath(path));
  }

  /** The real, absolute path of the file that `name` means when written in the folder `from`. */
  async locate(name: string, from = this.root): Promise<string> {
    const outside = new FileProblem('It is outside the course folder. Copy it into the folder.');
    const path = resolve(from, name.replaceAll('\\', '/'));
    if (!isInside(this.root, path)) throw outside;
    const real = await realpath(path).catch((error: unknown) => {
      throw new FileProblem(explainFileError(error));
    });
    if (!isInside(this.root, real)) throw outside;
    return real;
  }
}
