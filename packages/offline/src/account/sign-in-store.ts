import { studentSchema, type Student } from '@lectern/domain';
import type { Ports } from '../ports';

/** Remembers who is signed in: the student in settings, which never lock, and the token apart. */
export class SignInStore {
  private readonly key: string;

  constructor(private readonly ports: Ports) {
    this.key = `student:${ports.serverUrl}`;
  }

  get student(): Student | null {
    const stored = this.ports.settings.get(this.key);
    return stored ? studentSchema.parse(JSON.parse(stored)) : null;
  }

  /** Null unless the stored token is this student's on this server. */
  async tokenOf(student: Student): Promise<string | null> {
    const secret = await this.ports.secrets.read();
    const owner = this.ownerOf(student);
    return secret?.startsWith(owner) ? secret.slice(owner.length) : null;
  }

  async save(student: Student, token: string): Promise<void> {
    await this.ports.secrets.write(this.ownerOf(student) + token);
    this.ports.settings.set(this.key, JSON.stringify(student));
  }

  async clear(): Promise<void> {
    this.ports.settings.remove(this.key);
    await this.ports.secrets.clear();
  }

  private ownerOf(student: Student): string {
    return `${this.ports.serverUrl} ${student.id} `;
  }
}
