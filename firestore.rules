rules_version = '2';

// Whatever is not allowed here is denied, and changes only through a function.
service cloud.firestore {
  match /databases/{database}/documents {
    match /companies/{company} {
      // The token's claims only locate the caller's record. Role and `active` come from the record.
      function myId() {
        return request.auth.token.member_id;
      }

      function me() {
        return get(/databases/$(database)/documents/companies/$(company)/members/$(myId())).data;
      }

      function isMember() {
        return request.auth != null
          && request.auth.token.get('company_id', null) == company
          && me().active
          && me().auth_user_id == request.auth.uid
          && me().tokens_valid_from <= request.auth.token.auth_time;
      }

      function isManager() {
        return isMember() && me().role == 'manager';
      }

      function isOwner(memberId) {
        return isMember() && memberId == myId();
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      allow get: if isMember();

      match /branches/{branch} {
        allow read: if isMember();
      }

      match /kiosks/{kiosk} {
        allow read: if isManager();
      }

      match /members/{member} {
        function isPushToken(token) {
          return token == null || (token is string && token.size() <= 1024);
        }

        allow read: if isManager() || isOwner(member);
        allow update: if isOwner(member)
          && changesOnly(['language', 'push_token'])
          && request.resource.data.language.matches('[a-z]{2}')
          && isPushToken(request.resource.data.push_token);
      }

      match /presence/{member} {
        allow read: if isManager() || isOwner(member);
      }

      // The owner comes from the id, {member}_{month}, so that an empty month can be watched too.
      match /timesheets/{timesheet} {
        allow read: if isManager() || isOwner(timesheet.replace('_[0-9-]{7}$', ''));
      }

      match /sessions/{session} {
        allow read: if isManager() || isOwner(resource.data.member_id);
      }

      match /shifts/{shift} {
        allow read: if isManager() || isOwner(resource.data.member_id);
      }
    }
  }
}
