import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Members: undefined;
    MemberDetail: { userId: string };
    AddMember: undefined;
    EditMember: { userId: string };
    MemberPhone: { userId: string };
  }
}
