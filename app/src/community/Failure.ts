/** Why a call to the community failed, in words for the member. */
export interface Failure {
  message: string;
  /** Absent when the server was not reached. */
  status?: number;
  code?: string;
}

/** The server understood and said no, so sending the same again is pointless. */
export const isRefusal = ({ status = 0 }: Failure) => status >= 400 && status < 500;

/** Reads whatever a call rejected with. */
export const messageOf = (thrown: unknown) => (thrown as Partial<Failure> | undefined)?.message;
